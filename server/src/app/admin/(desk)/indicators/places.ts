import { textOf, type Language } from '@miradouro/domain/language';
import type { Option } from '../../../../components/form/options';
import { listSubthemes, listThemes } from '../../../../lib/desk/catalogue';
import { keyOf } from '../../../../lib/publishing/content';

/** Each theme's subthemes, as a select shows them. */
export type Places = { label: string; options: Option[] }[];

export async function listPlaces(language: Language): Promise<Places> {
  const [themes, subthemes] = await Promise.all([listThemes(), listSubthemes()]);
  return themes.map((theme) => ({
    label: textOf(theme, 'name', language),
    options: subthemes
      .filter(({ themeId }) => themeId === theme.id)
      .map((subtheme) => ({ value: keyOf(subtheme), label: textOf(subtheme, 'name', language) })),
  }));
}
