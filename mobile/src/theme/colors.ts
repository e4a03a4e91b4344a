export type ToneName =
  'accent' | 'amber' | 'blue' | 'teal' | 'violet' | 'green' | 'rose' | 'red' | 'neutral';

export interface Tone {
  background: string;
  foreground: string;
}

export interface Colors {
  page: string;
  surface: string;
  hairline: string;
  fieldBorder: string;
  text: string;
  muted: string;
  accent: string;
  onAccent: string;
  tint: string;
  danger: string;
  success: string;
  backdrop: string;
}

export interface Theme {
  colors: Colors;
  tones: Record<ToneName, Tone>;
}

export const lightTheme: Theme = {
  colors: {
    page: '#FFFFFF',
    surface: '#F7F6F4',
    hairline: '#E8E5E1',
    fieldBorder: '#948E88',
    text: '#1C1917',
    muted: '#66625E',
    accent: '#B8480F',
    onAccent: '#FFFFFF',
    tint: '#FFF2E9',
    danger: '#B42318',
    success: '#17703A',
    backdrop: 'rgba(28, 25, 23, 0.45)',
  },
  tones: {
    accent: { background: '#FFF2E9', foreground: '#B8480F' },
    amber: { background: '#FDF1C7', foreground: '#80520A' },
    blue: { background: '#E0ECFE', foreground: '#1D54B8' },
    teal: { background: '#D5F5F3', foreground: '#0C6666' },
    violet: { background: '#EDE8FD', foreground: '#6238C4' },
    green: { background: '#DEF5E4', foreground: '#17703A' },
    rose: { background: '#FCE6F1', foreground: '#A82463' },
    red: { background: '#FDE7E4', foreground: '#B42318' },
    neutral: { background: '#F1EFEC', foreground: '#57534E' },
  },
};

export const darkTheme: Theme = {
  colors: {
    page: '#161412',
    surface: '#211E1B',
    hairline: '#35312C',
    fieldBorder: '#756F69',
    text: '#F5F2EE',
    muted: '#ABA59F',
    accent: '#FF9F5C',
    onAccent: '#26140A',
    tint: '#3A2415',
    danger: '#FF9489',
    success: '#7BD99B',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    accent: { background: '#3A2415', foreground: '#FF9F5C' },
    amber: { background: '#382C10', foreground: '#F2C85B' },
    blue: { background: '#182942', foreground: '#93BBFB' },
    teal: { background: '#11312F', foreground: '#6AD5CD' },
    violet: { background: '#2A2247', foreground: '#BFAAFA' },
    green: { background: '#16301F', foreground: '#7BD99B' },
    rose: { background: '#3C1C2C', foreground: '#F59CC5' },
    red: { background: '#3F1D19', foreground: '#FF9489' },
    neutral: { background: '#2A2622', foreground: '#C4BEB8' },
  },
};
