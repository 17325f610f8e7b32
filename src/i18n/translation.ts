import type { en } from './en';

type EnglishResources = typeof en;

/** The keys of `Source`, with each plural key also in the language's `ExtraPluralForm`s. */
type Translation<Source, ExtraPluralForm extends string> = {
  [
    Key in keyof Source as Key extends `${infer Base}_other`
      ? Key | `${Base}_${ExtraPluralForm}`
      : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key], ExtraPluralForm>;
};

export type Resources = Translation<EnglishResources, never>;

export type RussianSection<Section extends keyof EnglishResources> = Translation<
  EnglishResources[Section],
  'few' | 'many'
>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: EnglishResources };
  }
}
