export const projectWorkbook = {
  projectWorkbook: { making: 'Making the workbook…', failed: 'The workbook could not be made' },
} as const;
