import Truck from 'lucide-react-native/icons/truck';
import { IconTile } from '../../ui/icon-tile';
import { useTheme } from '../../ui/theme';

const palettes = {
  light: ['#1D63D8', '#B81F7E', '#15803D', '#7040CF', '#8A5A22', '#0B7285', '#D1281F', '#5F6B00'],
  dark: ['#7DB1FF', '#FF8AD0', '#5BD68A', '#BFA1FF', '#E0B880', '#62D0DA', '#FF8F85', '#CBDA55'],
};

/** The colour of each crew, by its place in the plan. */
export function useCrewColors() {
  const { dark, colors } = useTheme();
  const palette = palettes[dark ? 'dark' : 'light'];
  return (crew: number) => palette[crew % palette.length] ?? colors.accent;
}

export function CrewMark({ crew }: { crew: number }) {
  const { colors } = useTheme();
  return <IconTile icon={Truck} fill={useCrewColors()(crew)} onFill={colors.onFill} />;
}
