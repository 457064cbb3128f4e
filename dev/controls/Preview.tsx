import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { PaletteProvider } from '../../src/theme/colors';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { PHONE_FRAME } from '../../test/fakes/FakeSafeAreaProvider';
import { ControlPanel } from './ControlPanel';

const MIN_PANEL_WINDOW_WIDTH = 820;

/** A wide window shows the app at phone size beside the control panel; a narrow one, the app. */
export function Preview({ services }: { services: FakeServices }): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_PANEL_WINDOW_WIDTH;
  const [fullWindowServices] = useState(() => ({ ...services, SafeAreaProvider }));
  if (!isWide) return <App services={fullWindowServices} />;
  return (
    <View className="flex-1 flex-row items-center justify-center gap-8 bg-surfaceMuted p-4">
      <View
        className="box-content max-h-full overflow-hidden rounded-[48px] border-[6px] border-controlTrack bg-background"
        style={{ width: PHONE_FRAME.width, height: PHONE_FRAME.height }}
      >
        <App services={services} />
      </View>
      <PaletteProvider>
        <ScrollView className="max-h-full w-[760px] shrink grow-0">
          <ControlPanel services={services} />
        </ScrollView>
      </PaletteProvider>
    </View>
  );
}
