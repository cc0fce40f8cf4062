import { useIsFocused } from '@react-navigation/native';
import { parseBarcode } from '@scanner/core/barcode';
import type { BarcodeScanningResult } from 'expo-camera';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast } from '../../stores/toast';
import { SPACE, themedStyles } from '../../theme';
import { Column } from '../Layout';
import { useBottomClearance } from '../Screen';
import { CameraUnavailable } from './CameraUnavailable';
import { LiveCamera } from './LiveCamera';
import { Sightings } from './sightings';
import { Toolbar, type Tool } from './Toolbar';
import { TypedCodeSheet } from './TypedCodeSheet';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** Called once for each time that a product is held up or its code is typed. */
  onCode: (productKey: string) => void;
  /** Keeps the camera live but takes no reads, as while a sheet is open over it. */
  paused?: boolean;
  /** Floats above the viewfinder. */
  header: ReactNode;
  /** Floats between the viewfinder and the toolbar. */
  footer?: ReactNode;
  /** Go before "Type a code" and the torch. */
  tools?: Tool[];
}

/** A full-bleed barcode camera, with typed entry for when it cannot read or is not allowed. */
export function Scanner({ onCode, paused, header, footer, tools = [] }: Props) {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const padding = { paddingTop: useSafeAreaInsets().top + 12, paddingBottom: useBottomClearance() + 12 };
  const focused = useIsFocused();
  const camera = useCameraAccess();
  const [sightings] = useState(() => new Sightings());
  const [torch, setTorch] = useState(false);
  const [typing, setTyping] = useState(false);
  const live = camera.access === 'granted';

  function read({ data, type }: BarcodeScanningResult) {
    const barcode = parseBarcode(data, type);
    const key = barcode.kind === 'barcode' ? barcode.key : data;
    if (!sightings.believes(key, type)) return;
    if (paused || typing) return sightings.keep(key);
    if (!sightings.see(key)) return;
    if (barcode.kind === 'invalid') return toast(t('notAProduct'));
    void selectionAsync();
    onCode(barcode.key);
  }

  const typeTool: Tool = { icon: 'keypad-outline', label: t('typeCode'), onPress: () => setTyping(true) };
  const torchTool: Tool = {
    icon: torch ? 'flash' : 'flash-outline',
    label: t('torch'),
    on: torch,
    onPress: () => setTorch(!torch),
  };

  return (
    <View style={styles.screen}>
      {live && focused && <LiveCamera torch={torch} onSeen={read} onFailed={camera.fail} />}
      <Column grow style={[styles.controls, padding]}>
        {header}
        {live ? (
          focused ? (
            <Viewfinder status={t('aim')} />
          ) : (
            <Column grow />
          )
        ) : (
          <ScrollView contentContainerStyle={styles.explanation}>
            <CameraUnavailable {...camera} />
          </ScrollView>
        )}
        {footer}
        <Toolbar tools={[...tools, typeTool, ...(live ? [torchTool] : [])]} />
      </Column>
      {typing && <TypedCodeSheet onCode={onCode} onClose={() => setTyping(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ background }) => ({
  screen: { flex: 1, backgroundColor: background },
  controls: { paddingHorizontal: 12 },
  explanation: { flexGrow: 1, paddingHorizontal: SPACE.gap },
}));
