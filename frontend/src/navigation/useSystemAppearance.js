import { useEffect } from 'react';

import { usePreference } from '../hooks/usePreference';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';

/** Makes the system's pickers and the root view follow the Appearance setting. */
export function useSystemAppearance() {
  const { systemAppearance } = useServices();
  const { colors } = useTheme();
  const [appearance] = usePreference('appearance');

  useEffect(() => {
    systemAppearance.setColorScheme(appearance);
  }, [systemAppearance, appearance]);

  useEffect(() => {
    systemAppearance.setBackgroundColor(colors.page);
  }, [systemAppearance, colors.page]);
}
