import { useState } from 'react';

import type { SessionState } from '@/lib/domain/session/session-state';

import type { SessionSheet } from '../session-view-props';

type SheetType = SessionSheet['type'];

/** Tracks the open sheets: the overview can have another one on top of it. */
export function useSheetStack() {
  const [sheets, setSheets] = useState<SessionSheet[]>([]);

  function closeSheet(type: SheetType) {
    setSheets((openSheets) => openSheets.filter((sheet) => sheet.type !== type));
  }

  function openSheet(sheet: SessionSheet) {
    closeSheet(sheet.type);
    setSheets((openSheets) => [...openSheets, sheet]);
  }

  function findSheet<Type extends SheetType>(type: Type) {
    return sheets.find(
      (sheet): sheet is Extract<SessionSheet, { type: Type }> => sheet.type === type,
    );
  }

  return { openSheet, closeSheet, findSheet };
}

export type SheetStack = ReturnType<typeof useSheetStack>;

export interface SheetsProps {
  state: SessionState;
  sheetStack: SheetStack;
}
