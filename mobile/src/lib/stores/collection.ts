import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { parseValue, serialiseValue, type StoredFormat } from './stored-value';

interface CollectionOptions<Entry> extends StoredFormat<Entry> {
  name: string;
  getId: (entry: Entry) => string;
  compareEntries: (left: Entry, right: Entry) => number;
}

export interface Collection<Entry> {
  useEntries: () => Entry[];
  getEntries: () => Entry[];
  findEntry: (id: string) => Entry | undefined;
  subscribe: (listener: () => void) => () => void;
  loadEntries: () => Promise<void>;
  /** Resolves once the entry is on the device. After a failed write the entries are unchanged. */
  saveEntry: (entry: Entry) => Promise<void>;
  removeEntry: (id: string) => Promise<void>;
}

/**
 * A zustand store persisted with one storage key for each entry. An unreadable entry is skipped and
 * left on the device, so it never affects the others.
 */
export function createCollection<Entry>(options: CollectionOptions<Entry>): Collection<Entry> {
  const { getId, compareEntries } = options;
  const keyPrefix = `chamberline/${options.name}/`;
  const useStore = create<{ entries: Entry[] }>(() => ({ entries: [] }));

  const getEntries = (): Entry[] => useStore.getState().entries;
  const getOtherEntries = (id: string): Entry[] =>
    getEntries().filter((entry) => getId(entry) !== id);
  const setEntries = (entries: Entry[]): void =>
    useStore.setState({ entries: entries.sort(compareEntries) });

  return {
    useEntries: () => useStore((state) => state.entries),
    getEntries,
    findEntry: (id) => getEntries().find((entry) => getId(entry) === id),
    subscribe: useStore.subscribe,

    async loadEntries() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
      setEntries(texts.map((text) => parseValue(options, text)).filter((entry) => entry !== null));
    },

    async saveEntry(entry) {
      await AsyncStorage.setItem(keyPrefix + getId(entry), serialiseValue(options, entry));
      setEntries([...getOtherEntries(getId(entry)), entry]);
    },

    async removeEntry(id) {
      await AsyncStorage.removeItem(keyPrefix + id);
      setEntries(getOtherEntries(id));
    },
  };
}
