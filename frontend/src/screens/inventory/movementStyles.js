/** The icon and tone of a stock movement, by its entity or, for an adjustment, its reason. */
export const MOVEMENT_STYLES = {
  stockLot: { icon: 'add-circle-outline', tone: 'amber' },
  sale: { icon: 'bag-handle-outline', tone: 'teal' },
  consumption: { icon: 'cafe-outline', tone: 'red' },
  count: { icon: 'clipboard-outline', tone: 'blue' },
  gift: { icon: 'gift-outline', tone: 'violet' },
  damaged: { icon: 'bandage-outline', tone: 'gray' },
  expired: { icon: 'remove-circle-outline', tone: 'red' },
};
