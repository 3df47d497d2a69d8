import light from '../../generated/light.ttf';
import regular from '../../generated/regular.ttf';
import semibold from '../../generated/semibold.ttf';
import title from '../../generated/title.ttf';
import { FONTS } from './fonts';

export const FONT_FILES = {
  [FONTS.light]: light,
  [FONTS.regular]: regular,
  [FONTS.semibold]: semibold,
  [FONTS.title]: title,
};
