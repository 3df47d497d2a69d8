import { z } from 'zod';
import { PERIOD_PATTERN } from '../figures/period';

export const DEVICE_HEADER = 'X-Device-Id';

/** Codes travel in addresses and file names, so they keep to characters that are safe there. */
export const CODE_PATTERN = /^[A-Za-z0-9][A-Za-z0-9_-]{0,79}$/;

export const codeSchema = z.string().regex(CODE_PATTERN);
export const periodSchema = z.string().regex(PERIOD_PATTERN);
export const instantSchema = z.iso.datetime();
export const webAddressSchema = z.string().regex(/^https?:\/\/[^\s/]\S*$/i);

/** The time of a change in milliseconds. It only rises, so versions compare as numbers. */
export const catalogVersionSchema = z.string().regex(/^\d{1,15}$/);
