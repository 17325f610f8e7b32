export const FONT_FAMILY = 'system-ui, -apple-system, Roboto, Helvetica, Arial, sans-serif';
export const CODE_FONT_FAMILY = 'ui-monospace, Menlo, Consolas, monospace';

export const LIGHT_COLORS = {
  background: '#FFF9F2',
  card: '#FBEFE0',
  text: '#211913',
  secondaryText: '#574A3F',
  primary: '#6F4426',
  onPrimary: '#FFFFFF',
  codeBackground: '#F4D3B4',
  codeText: '#2E1705',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#1A1410',
  card: '#271F18',
  text: '#F0E1D2',
  secondaryText: '#CDBCAB',
  primary: '#E8B88E',
  onPrimary: '#41240C',
  codeBackground: '#58361C',
  codeText: '#FADDC3',
};
