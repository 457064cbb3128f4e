import { useRoute, type Route } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { useRequiredContext } from './useRequiredContext';

/** The open editors that hold input, by route key. The navigator removes those that close. */
type OpenEditors = Map<string, { route: Route<string>; input: unknown }>;

const OpenEditorsContext = createContext<OpenEditors | null>(null);

/** Mounted outside the navigator, which the lock unmounts. */
export function OpenEditorsProvider({ children }: PropsWithChildren): ReactNode {
  const [openEditors] = useState<OpenEditors>(() => new Map());
  return <OpenEditorsContext value={openEditors}>{children}</OpenEditorsContext>;
}

export function useOpenEditors(): OpenEditors {
  return useRequiredContext(OpenEditorsContext, 'OpenEditorsContext');
}

/** Like useState, for a screen's form. While it is not `initialInput`, it survives the lock. */
export function useEditorInput<Input>(
  initialInput: Input,
): [Input, Dispatch<SetStateAction<Input>>] {
  const route = useRoute();
  const openEditors = useOpenEditors();
  const [input, setInput] = useState(
    () => (openEditors.get(route.key)?.input as Input) ?? initialInput,
  );
  useEffect(() => {
    if (input === initialInput) openEditors.delete(route.key);
    else openEditors.set(route.key, { route, input });
  }, [initialInput, input, openEditors, route]);
  return [input, setInput];
}
