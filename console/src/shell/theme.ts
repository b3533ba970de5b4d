import { PALETTE } from '@shelf-audit/core';
import type { RaThemeOptions } from 'react-admin';

export const HEADER_HEIGHT = 60;
export const PAGE_WIDTH = 880;

const FIELD = { variant: 'outlined', margin: 'dense', size: 'small', fullWidth: true } as const;

function buildTheme(mode: keyof typeof PALETTE): RaThemeOptions {
  const colors = PALETTE[mode];
  const label = {
    fontSize: 12,
    fontWeight: 600,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.secondary,
  } as const;
  const tinted = (background: string) => ({ background, color: colors.text });
  return {
    palette: {
      mode,
      primary: { main: colors.accent, light: colors.accentTint },
      secondary: { main: colors.secondary, light: colors.inset },
      info: { main: colors.accent },
      success: { main: colors.good, light: colors.goodTint },
      warning: { main: colors.warn, light: colors.warnTint },
      error: { main: colors.bad, light: colors.badTint },
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.text, secondary: colors.secondary },
      divider: colors.border,
      action: { selected: colors.accentTint },
    },
    shape: { borderRadius: 8 },
    typography: {
      fontFamily: '"Inter Variable", system-ui, sans-serif',
      h4: { fontSize: 30, fontWeight: 700, fontVariantNumeric: 'tabular-nums' },
      h6: { fontSize: 18, fontWeight: 600 },
      subtitle2: { fontWeight: 600 },
      overline: label,
      button: { textTransform: 'none', fontWeight: 600 },
    },
    components: {
      MuiTypography: { defaultProps: { variantMapping: { subtitle2: 'p' } } },
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiCard: {
        defaultProps: { variant: 'outlined' },
        styleOverrides: { root: { borderRadius: 18, boxShadow: `0 2px 8px ${colors.shadow}` } },
      },
      MuiDialog: { styleOverrides: { paper: { borderRadius: 20, padding: 8 } } },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          root: { whiteSpace: 'nowrap', paddingInline: 16 },
          sizeMedium: { minHeight: 44 },
          sizeLarge: { minHeight: 50 },
          containedPrimary: {
            '&:not(:disabled)': { background: colors.accentFill, color: colors.onFill },
            '&:hover': { filter: 'brightness(0.92)' },
          },
        },
      },
      MuiButtonBase: {
        styleOverrides: {
          root: {
            '&.Mui-focusVisible': { outline: `2px solid ${colors.accent}`, outlineOffset: 1 },
          },
        },
      },
      MuiTextField: { defaultProps: FIELD },
      MuiFormControl: { defaultProps: FIELD },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiOutlinedInput: {
        styleOverrides: {
          root: { background: colors.card },
          notchedOutline: { borderColor: colors.outline },
        },
      },
      MuiTableCell: {
        styleOverrides: {
          root: {
            borderColor: colors.border,
          },
          sizeMedium: { padding: '14px 12px', '&:first-of-type': { paddingLeft: 20 } },
          alignRight: { fontVariantNumeric: 'tabular-nums' },
          head: { ...label, background: colors.card, whiteSpace: 'nowrap' },
        },
      },
      MuiTableRow: { styleOverrides: { root: { '&:last-child td': { borderBottom: 0 } } } },
      MuiLinearProgress: {
        styleOverrides: { root: { height: 8, borderRadius: 4, background: colors.border } },
      },
      MuiAlert: {
        styleOverrides: {
          root: { overflowWrap: 'anywhere' },
          standardInfo: tinted(colors.accentTint),
          standardSuccess: tinted(colors.goodTint),
          standardWarning: tinted(colors.warnTint),
          standardError: tinted(colors.badTint),
        },
      },
      RaDataTable: {
        styleOverrides: { root: { '& .RaDataTable-headerCell': { background: colors.card } } },
      },
      RaFilterForm: {
        styleOverrides: {
          root: {
            minHeight: 0,
            padding: '8px 0 12px',
            gap: '4px 8px',
            alignItems: 'center',
            '& .MuiFormControl-root': { marginTop: 4, marginBottom: 4 },
            '& .RaFilterFormInput-spacer': { display: 'none' },
            '& .MuiFormControlLabel-root': { margin: 0 },
            '& .filter-field': { maxWidth: 200 },
            '& .MuiFormHelperText-root': { display: 'none' },
          },
        },
      },
      RaSimpleFormIterator: {
        defaultProps: { fullWidth: true },
        styleOverrides: {
          root: {
            '& .RaSimpleFormIterator-line': { border: 0, paddingTop: 4 },
            '& .RaSimpleFormIterator-action': { visibility: 'visible', margin: '12px 0 0 8px' },
          },
        },
      },
    },
  };
}

export const lightTheme = buildTheme('light');
export const darkTheme = buildTheme('dark');
