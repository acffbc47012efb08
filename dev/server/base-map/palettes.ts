/** Muted shades of the app's petrol, so that only pins, zones and routes stand out. */
export const palettes = {
  light: {
    country: '#E4ECE3',
    town: '#E8EDEC',
    wood: '#D5E5D3',
    park: '#CDE4CD',
    water: '#B2D5DF',
    building: '#DCE3E2',
    street: '#FFFFFF',
    mainRoad: '#FFFBEC',
    roadEdge: '#CFD9D8',
    label: '#4A6368',
    parkLabel: '#3B6648',
    waterLabel: '#2A5B6B',
    halo: '#FAFCFB',
  },
  dark: {
    country: '#071B1C',
    town: '#081C21',
    wood: '#0A2521',
    park: '#0D2F28',
    water: '#0A3447',
    building: '#0F282E',
    street: '#264850',
    mainRoad: '#3B6169',
    roadEdge: '#06181C',
    label: '#9DB8BA',
    parkLabel: '#7DB596',
    waterLabel: '#7FB4CA',
    halo: '#06181C',
  },
};
export type Palette = typeof palettes.light;
