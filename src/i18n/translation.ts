import type { en } from './resources/en';

type EnglishResources = typeof en;

/** The keys of `Source`, with each plural key also in the language's `ExtraPluralForm`s. */
type Section<Source, ExtraPluralForm extends string> = {
  [
    Key in keyof Source as Key extends `${infer Base}_other`
      ? Key | `${Base}_${ExtraPluralForm}`
      : Key
  ]: Source[Key] extends string ? string : Section<Source[Key], ExtraPluralForm>;
};

export type Translation<ExtraPluralForm extends string = never> = Section<
  EnglishResources,
  ExtraPluralForm
>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishResources };
  }
}
