import { BLACK, DEFAULT_BRAND, WHITE } from './tokens';

/** The suggested values of each brand colour, by name. */
export const BRAND_SWATCHES = {
  primaryColor: {
    blue: DEFAULT_BRAND.primaryColor,
    green: '#0F6B57',
    red: '#B3202C',
    purple: '#4E3BA8',
    navy: '#14284B',
    yellow: '#FFD23F',
    orange: '#C2500F',
    teal: '#0A7387',
    black: BLACK,
    white: WHITE,
  },
  secondaryColor: {
    amber: DEFAULT_BRAND.secondaryColor,
    teal: '#2AB3BF',
    orange: '#F08A4B',
    pink: '#E25F9B',
    green: '#6DBE45',
    blue: '#3D8BF2',
    red: '#DC3545',
    purple: '#9272E8',
    yellow: '#FFD23F',
    grey: '#7C8799',
  },
};
