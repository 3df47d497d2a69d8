/** The colours of the view in the hero and the app's icon. */
export interface Sky {
  /** Text sits between `zenith` and `middle`, so both are dark. */
  zenith: string;
  middle: string;
  horizon: string;
  /** The sun, or the moon. */
  light: string;
  sea: string;
  farLand: string;
  nearLand: string;
}

export type TimeOfDay = 'dawn' | 'day' | 'dusk' | 'night';

export const ON_SKY = '#fff6e8';

export const skies: Record<TimeOfDay, Sky> = {
  dawn: {
    zenith: '#23224d',
    middle: '#85466b',
    horizon: '#f5ab72',
    light: '#ffe9b8',
    sea: '#27496a',
    farLand: '#4d2f45',
    nearLand: '#21141f',
  },
  day: {
    zenith: '#0c3d66',
    middle: '#1c6a96',
    horizon: '#b5dfe2',
    light: '#ffe08a',
    sea: '#0f5672',
    farLand: '#37583f',
    nearLand: '#1b2d1f',
  },
  dusk: {
    zenith: '#2a1530',
    middle: '#7f3024',
    horizon: '#dc842a',
    light: '#ffd58a',
    sea: '#15323c',
    farLand: '#4b2018',
    nearLand: '#22110b',
  },
  night: {
    zenith: '#0c0d26',
    middle: '#252050',
    horizon: '#6b4468',
    light: '#f6e7c6',
    sea: '#121f3a',
    farLand: '#241832',
    nearLand: '#0f0a16',
  },
};
