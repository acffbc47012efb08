import { scooterPicture } from '@fleet/dev-server/city/scooter-picture';
import type { ReportCategory } from '@fleet/domain/report';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** What a stand-in camera is pointed at. */
export function ScooterView({ part, torch }: { part: ReportCategory; torch: boolean }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.night]}>
      <SvgXml
        xml={scooterPicture(part, 'closeUp')}
        width="100%"
        height="100%"
        preserveAspectRatio="xMidYMid slice"
        opacity={torch ? 1 : 0.6}
      />
    </View>
  );
}

const styles = StyleSheet.create({ night: { backgroundColor: 'black' } });
