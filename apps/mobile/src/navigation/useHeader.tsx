import { useLayoutEffect, useRef } from 'react';
import { IconButton, type IconName } from '@/components';
import { useAppNavigation } from './hooks';

interface HeaderAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

/** Sets the header's title, and the icon buttons at its right. */
export function useHeader(header: { title?: string; actions?: (HeaderAction | false)[] }): void {
  const navigation = useAppNavigation();
  const { title } = header;
  const actions = header.actions?.filter((action) => action !== false) ?? [];
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });

  // Setting options renders the screen again, so they are set only when what is shown changes.
  const shown = actions.map(({ icon, label }) => icon + label).join();
  useLayoutEffect(() => {
    const buttons = latest.current.map((action, index) => (
      <IconButton
        key={action.label}
        {...action}
        color="onBrand"
        onPress={() => latest.current[index]?.onPress()}
      />
    ));
    navigation.setOptions({ ...(title && { title }), headerRight: () => buttons });
  }, [navigation, title, shown]);
}
