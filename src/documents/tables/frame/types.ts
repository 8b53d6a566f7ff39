/** Why a filled line is not one of a table's records. */
export type AsideReason =
  'title' | 'header' | 'repeatedHeader' | 'groupHeading' | 'total' | 'note' | 'otherTable' | 'hidden';
