import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QRCodeProps } from 'react-native-qrcode-svg';
import { Spinner } from '@/components/ui/Spinner';
import { palette } from '@/constants/theme';

const SIZE = 168;

// Only hosts need the SVG code. If it cannot be fetched, the link is still there as text.
const QrCode = lazy<ComponentType<QRCodeProps>>(() =>
  import('react-native-qrcode-svg').catch(() => ({ default: () => null })),
);

export function LinkQrCode({ url }: { url: string }): ReactNode {
  return (
    <View accessible role="img" aria-label="QR code of the link" style={styles.frame}>
      <Suspense fallback={<Spinner />}>
        <QrCode value={url} size={SIZE} color={palette.ink} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignSelf: 'center', marginVertical: 4 },
});
