/** Each weight is a family of its own, so styles never set `fontWeight`. `light` has figures only. */
export const FONTS = {
  light: 'Inter-ExtraLight',
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  title: 'SourceSerif4-SemiBold',
} as const;
