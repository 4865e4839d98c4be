import { useCallback, useState } from 'react';

/** Returns a Set of selected keys, and the stable `setSelected(keys, isSelected)`. */
export function useSelection(initialKeys = []) {
  const [selectedKeys, setSelectedKeys] = useState(() => new Set(initialKeys));

  const setSelected = useCallback((keys, isSelected) => {
    const changedKeys = new Set(keys);
    setSelectedKeys(
      (current) =>
        new Set(isSelected ? [...current, ...keys] : [...current].filter((key) => !changedKeys.has(key))),
    );
  }, []);

  return { selectedKeys, setSelected };
}
