import { Linking, Platform } from 'react-native';
import type { MapsApp } from '../ports';
import { directionsLink } from './directions-link';

export const mapsApp: MapsApp = {
  // `canOpenURL` is not asked: it says no for any app that the manifest does not list.
  async navigateTo(destination, mode) {
    await Linking.openURL(directionsLink(Platform.OS, destination, mode));
  },
};
