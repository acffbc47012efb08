import { Avatar } from '../../ui/avatar';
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

/** The same in the list and on the map, where the initials tell crews of one colour apart. */
export function CrewMark({ crew, ...avatar }: { crew: number; name: string; size?: number }) {
  const { colors } = useTheme();
  return <Avatar {...avatar} look={{ fill: useCrewColors()(crew), onFill: colors.onFill }} />;
}
