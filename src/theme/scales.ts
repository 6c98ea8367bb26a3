export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const screenMargin = spacing.lg;

export const radius = { control: 2, sheet: 12, round: 999 } as const;

export const borderWidth = 1.5;

export const controlHeight = { regular: 48, compact: 40, chip: 32 } as const;

export const minimumTouchSize = 44;

export const iconSize = { xs: 14, sm: 18, md: 22, lg: 32 } as const;
