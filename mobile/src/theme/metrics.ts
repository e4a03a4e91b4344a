export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, section: 24, xl: 32 } as const;

export const radii = { badge: 8, control: 12, card: 20, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  field: 52,
  column: 720,
  sheet: 520,
  twoPaneBreakpoint: 768,
} as const;
