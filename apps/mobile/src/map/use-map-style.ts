import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { useAssets } from 'expo-asset';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { useSettings } from '../data/organisation';
import { usePorts } from '../data/root';
import type { Network } from '../ports';
import { useTheme } from '../ui/theme';
import type { MapStyle } from './engine/engine';
import { plainStyle, withOverlaySupport } from './map-style';

/** Enough to tell a style from an error page. The engine checks the rest. */
const styleSchema = z.looseObject({ version: z.literal(8), layers: z.array(z.unknown()) });

async function fetchStyle(network: Network, url: string): Promise<MapStyle> {
  const response = await network.fetch(new URL(url, network.serverUrl).href);
  return styleSchema.parse(await response.json()) as MapStyle;
}

const isOnFirstTry = (query: UseQueryResult<unknown, unknown>) =>
  query.isLoading && query.failureCount === 0;

/**
 * The app reads the base style itself, so the map never waits for it: pins and zones are drawn on
 * a plain ground until it arrives, and stay there if it never does.
 */
export function useMapStyle() {
  const { network } = usePorts();
  const { dark, colors } = useTheme();
  const settings = useSettings();
  const url = settings.data?.mapStyleUrls[dark ? 'dark' : 'light'];
  const style = useQuery({
    queryKey: ['mapStyle', url],
    queryFn: url ? () => fetchStyle(network, url) : skipToken,
    staleTime: hoursToMilliseconds(1),
    retry: true,
  });
  const fetched = style.data;
  const [refused, setRefused] = useState<MapStyle>();
  const base = fetched === refused ? undefined : fetched;

  const [fonts, fontError] = useAssets(Archivo_700Bold);
  const isReady = Boolean(fonts ?? fontError);
  const fontUrl = fonts?.[0]?.localUri ?? '';

  const mapStyle = useMemo(
    () => withOverlaySupport(base ?? plainStyle(colors.sunken), fontUrl),
    [base, colors.sunken, fontUrl],
  );
  return {
    mapStyle: isReady ? mapStyle : undefined,
    isBaseMapComing: url ? isOnFirstTry(style) : isOnFirstTry(settings),
    dropBaseMap: () => setRefused(fetched),
  };
}
