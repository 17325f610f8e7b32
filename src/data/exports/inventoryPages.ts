import type { Bean, OwnedDocument, Pack } from '../../../domain/documents';
import { queryCompanyDocuments, queryMembers, queryPacksOfBeans } from '../queries';
import {
  MAX_FILTER_VALUE_COUNT,
  readServerDocuments,
  readServerPages,
  type CompanySource,
} from './serverReads';

export type Authored<Document extends OwnedDocument> = Document & { creatorName: string };
export type PackRow = Authored<Pack> & { beanName: string };

async function createNameLookup(source: CompanySource): Promise<(userId: string) => string> {
  const members = await readServerDocuments(source, queryMembers(source.actor));
  const names = new Map(members.map(member => [member.userId, member.displayName]));
  return userId => names.get(userId) ?? source.fallbackName;
}

/** Includes archived beans. */
export async function* readBeanPages(source: CompanySource): AsyncGenerator<Authored<Bean>[]> {
  const getName = await createNameLookup(source);
  for await (const beans of readServerPages(source, queryCompanyDocuments(source.actor, 'beans'))) {
    yield beans.map(bean => ({ ...bean, creatorName: getName(bean.createdBy) }));
  }
}

/** Grouped by bean, latest roast first. */
export async function* readPackPages(source: CompanySource): AsyncGenerator<PackRow[]> {
  const { actor } = source;
  const getName = await createNameLookup(source);
  const beansSpec = { ...queryCompanyDocuments(actor, 'beans'), limit: MAX_FILTER_VALUE_COUNT };
  for await (const beans of readServerPages(source, beansSpec)) {
    const beanIds = beans.map(bean => bean.id);
    const packs = await readServerDocuments(source, queryPacksOfBeans(actor, beanIds));
    yield beans.flatMap(bean =>
      packs
        .filter(pack => pack.beanId === bean.id)
        .map(pack => ({ ...pack, beanName: bean.name, creatorName: getName(pack.createdBy) })),
    );
  }
}
