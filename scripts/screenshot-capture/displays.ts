export interface Display {
  readonly width: number;
  readonly height: number;
  readonly insets: { readonly top: number; readonly bottom: number };
}

/** iPhone 14. */
export const PHONE: Display = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
/** The first iPhone SE. */
export const SMALL_PHONE: Display = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
/** iPad Air. */
export const TABLET: Display = { width: 820, height: 1180, insets: { top: 24, bottom: 20 } };
