import { THEME_ICONS } from '@miradouro/domain/design/theme-icons';
import type { Language } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { SelectField } from '../../../../components/form/fields';
import { THEME_PICTURES, ThemePicture } from './theme-picture';
import { themeWords } from './words';

/** With none chosen, publishing picks the icon that suits the theme's name. */
export function IconField({
  language,
  chosen,
}: {
  language: Language;
  chosen?: string;
}): ReactNode {
  return (
    <fieldset className="flex min-w-0 flex-wrap gap-1.5">
      <legend className="mb-1.5 text-sm font-medium">{themeWords[language].icon}</legend>
      {THEME_ICONS.map((icon) => (
        <label
          key={icon}
          title={THEME_PICTURES[icon][language]}
          className="chip rounded-icon-tile px-0"
        >
          <input
            type="radio"
            name="icon"
            value={icon}
            defaultChecked={icon === chosen}
            aria-label={THEME_PICTURES[icon][language]}
          />
          <ThemePicture icon={icon} />
        </label>
      ))}
    </fieldset>
  );
}

interface PlaceFieldProps {
  language: Language;
  index: number;
  length: number;
}

export function PlaceField({ language, index, length }: PlaceFieldProps): ReactNode {
  const places = Array.from({ length }, (_, place) => String(place + 1));
  return (
    <SelectField
      name="place"
      label={themeWords[language].position}
      options={places.map((value) => ({ value, label: value }))}
      defaultValue={index + 1}
      className="control w-28"
    />
  );
}
