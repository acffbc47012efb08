import { floating, makeStyles } from '../../ui/theme';

const useStyles = makeStyles(({ dark, colors }) => ({
  // A shadow does not show on a dark map, so there a thin ring does its job.
  floating: dark ? { boxShadow: `0 0 0 1px ${colors.outline}, ${floating.boxShadow}` } : floating,
}));

/** Lifts a control off the map. */
export const useFloating = () => useStyles().floating;
