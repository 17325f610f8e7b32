import type { Bean, OwnedDocument } from '../../../domain/documents';
import type { Authored, PackRow } from '../../data/exports/inventoryPages';
import type { ExportLocale } from '../exportLocale';
import { toDateCell, toTimestampCell, type Column } from './csvFormat';

function getOwnershipColumns({ t }: ExportLocale): Column<Authored<OwnedDocument>>[] {
  return [
    [t('exports.columns.createdBy'), row => row.creatorName],
    [t('exports.columns.createdAt'), row => toTimestampCell(row.createdAt)],
    [t('exports.columns.updatedAt'), row => toTimestampCell(row.updatedAt)],
    [t('exports.columns.userId'), row => row.createdBy],
    [t('exports.columns.companyId'), row => row.companyId],
  ];
}

export function getBeanColumns(locale: ExportLocale): Column<Authored<Bean>>[] {
  const { t, formatters } = locale;
  return [
    [t('exports.columns.bean'), bean => bean.name],
    [t('exports.columns.country'), bean => formatters.getCountryName(bean.originCountry)],
    [t('exports.columns.countryCode'), bean => bean.originCountry],
    [t('exports.columns.region'), bean => bean.region],
    [t('exports.columns.lot'), bean => bean.lot],
    [t('exports.columns.process'), bean => t(`processes.${bean.process}`)],
    [t('exports.columns.roast'), bean => t(`roasts.${bean.roastProfile}`)],
    [t('exports.columns.grind'), bean => bean.grindProfile],
    [t('exports.columns.notes'), bean => bean.notes],
    [t('exports.columns.archived'), bean => t(`exports.booleans.${bean.archived}`)],
    ...getOwnershipColumns(locale),
    [t('exports.columns.beanId'), bean => bean.id],
  ];
}

export function getPackColumns(locale: ExportLocale): Column<PackRow>[] {
  const { t } = locale;
  return [
    [t('exports.columns.bean'), pack => pack.beanName],
    [t('exports.columns.packCode'), pack => pack.packCode],
    [t('exports.columns.roastDate'), pack => toDateCell(pack.roastDate)],
    [t('exports.columns.weight'), pack => pack.weightG],
    [t('exports.columns.remaining'), pack => pack.remainingG],
    ...getOwnershipColumns(locale),
    [t('exports.columns.beanId'), pack => pack.beanId],
    [t('exports.columns.packId'), pack => pack.id],
  ];
}
