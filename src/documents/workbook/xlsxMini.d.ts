/** SheetJS's small build, which writes XLSX at a fifth of the full build's size. */
declare module 'xlsx/dist/xlsx.mini.min.js' {
  export { utils, write } from 'xlsx';
}
