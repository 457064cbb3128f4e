import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';

type OverlayMap = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<OverlayMap>> | null>(null);

/**
 * Draws overlays above `children`, inside the React tree. A native Modal would stay above the
 * lock screen and outside the app switcher's blur. Screen readers reach only the top layer.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState<OverlayMap>(new Map());
  return (
    <OverlayContext value={setOverlays}>
      <View aria-hidden={overlays.size > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          aria-hidden={index < overlays.size - 1}
          collapsable={false}
          className="absolute inset-0"
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/**
 * Renders `children` in the OverlayHost. They receive only the contexts above the host, so the
 * caller reads the database and navigation, and passes values and callbacks.
 */
export function Overlay({ children }: PropsWithChildren): null {
  const id = useId();
  const setOverlays = useRequiredContext(OverlayContext, 'OverlayContext');
  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children));
  }, [children, id, setOverlays]);
  useLayoutEffect(
    () => () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id))),
    [id, setOverlays],
  );
  return null;
}
