import type { Bean } from './documents';
import type { PackOption } from './packOptions';
import { createSearchFilter } from './searchText';

type GetCountryName = (countryCode: string) => string;

function getBeanText(bean: Bean, getCountryName: GetCountryName): string {
  return `${bean.name} ${getCountryName(bean.originCountry)} ${bean.region} ${bean.lot}`;
}

export function createBeanFilter(getCountryName: GetCountryName) {
  return createSearchFilter<Bean>(bean => getBeanText(bean, getCountryName));
}

export function createPackOptionFilter(getCountryName: GetCountryName) {
  return createSearchFilter<PackOption>(
    ({ bean, pack }) => `${getBeanText(bean, getCountryName)} ${pack?.packCode ?? ''}`,
  );
}
