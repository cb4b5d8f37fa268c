export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { tag: 6, tile: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, mapControl: 48, button: 50 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24 } as const;
