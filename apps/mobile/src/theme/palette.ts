import brand from './brand.json';

export const light = {
  brand: brand.indigo,
  onBrand: brand.white,
  primary: brand.indigo,
  /** The fill of a screen's main button. */
  action: brand.indigo,
  onPrimary: brand.white,
  tint: '#EDEBF7',
  accent: brand.amber,
  page: '#F9FAFB',
  card: brand.white,
  border: '#E5E7EB',
  text: '#111827',
  muted: '#6B7280',
  field: brand.white,
  fieldBorder: '#8A91A0',
  onField: '#111827',
  placeholder: '#6B7280',
  backdrop: 'rgba(5, 4, 31, 0.55)',
  tones: {
    success: { fill: '#ECFDF5', text: '#047857' },
    warning: { fill: '#FFFBEB', text: '#B45309' },
    danger: { fill: '#FEF2F2', text: '#B91C1C' },
    info: { fill: '#EFF6FF', text: '#1D4ED8' },
    neutral: { fill: '#F3F4F6', text: '#4B5563' },
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];

export const dark: Palette = {
  brand: '#170E6A',
  onBrand: brand.white,
  primary: '#C3BCF5',
  action: '#C3BCF5',
  onPrimary: '#110B51',
  tint: '#2A2656',
  accent: '#FBBF24',
  page: '#0E0F1A',
  card: '#1A1C2B',
  border: '#2E3145',
  text: '#F3F4F6',
  muted: '#A3A9B8',
  field: '#1A1C2B',
  fieldBorder: '#6B7188',
  onField: '#F3F4F6',
  placeholder: '#A3A9B8',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  tones: {
    success: { fill: '#0B3328', text: '#6EE7B7' },
    warning: { fill: '#3B2A0A', text: '#FCD34D' },
    danger: { fill: '#431619', text: '#FCA5A5' },
    info: { fill: '#14284D', text: '#93C5FD' },
    neutral: { fill: '#2A2D3E', text: '#D1D5DB' },
  },
};

/** White controls on indigo, for the screens before sign-in. */
export const onIndigo: Palette = {
  ...dark,
  primary: brand.white,
  // A white button would pass for one more field.
  action: brand.amber,
  onPrimary: brand.indigo,
  tint: '#372C9C',
  page: brand.indigo,
  card: brand.indigo,
  border: '#5A4FB5',
  text: brand.white,
  muted: '#CFC9EE',
  field: light.field,
  fieldBorder: light.field,
  onField: light.onField,
  placeholder: light.placeholder,
};
