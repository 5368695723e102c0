import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const EditorStoreContext = createContext(null);
export const EditorContext = createContext(null);

export const useEditorStore = () => useContext(EditorStoreContext);

export const useEditorState = selector => useStore(useEditorStore(), selector);

/** The store's functions, which never change. */
export const useEditorActions = () => useEditorStore().getState();

/** The project, the open building level, the selection with its element, and the settings of new elements. */
export const useEditorContext = () => useContext(EditorContext);
