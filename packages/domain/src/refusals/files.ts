export const files = {
  fileTooLarge: 'The file is larger than {{limit}} MB. Split it, or leave out what is not needed.',
  fileTooManyEntries: 'One import takes at most {{limit}} entries. Split the file.',
  fileTooManyCorners:
    'The zones have more than {{limit}} corners in all. Simplify them, or split the file.',
  fileTooIntricate:
    'The file has too many parts, or nests them too deeply. Export the zones alone.',
  fileUnpacksTooLarge: 'The file unpacks to more than {{limit}} MB. Leave out what is not needed.',
  fileCannotBeOpened: 'This device could not open the file. Save it on the device and try again.',
  fileCannotBeSaved: 'This device could not hand the file over. Free some space and try again.',
  fileDamaged: 'The file is cut short or damaged ({{reason}}). Nothing was imported.',
  fileNotUtf8: 'The file is not UTF-8 text. Save it again as UTF-8; in Excel, choose “CSV UTF-8”.',
  fileNotJson: 'The file is not valid JSON: {{reason}}',
  fileNotZones:
    'The file holds no zones. Give GeoJSON, KML, GBFS geofencing zones or MDS geographies.',
  fileNotASheet: 'The file is not a CSV file or an XLSX workbook. Save it as one of those.',
  fileOldWorkbook: 'This is an old .xls workbook, or it has a password. Save it as XLSX or CSV.',
  fileProjected:
    'The file is projected: its coordinates are not degrees. It must be WGS 84 (EPSG:4326).',
  fileNotGbfsVehicles:
    'The file lists no GBFS vehicles. Use the feed’s vehicle_status.json or free_bike_status.json.',
  fileHasNoEntries: 'The file has nothing to import.',

  quoteNotClosed:
    'In row {{row}}, a quotation mark opens a cell and does not close it. Nothing was imported.',
  rowTooLong: 'Row {{row}} is too long. Look for a quotation mark that is not closed.',
  sheetTooWide: 'The sheet spreads over too many cells. Copy the table alone into a new file.',
  sheetsAmbiguous: 'Several sheets have these columns: {{names}}. Import one sheet at a time.',
  columnsOpen: 'No single column is named for {{fields}}. The file has: {{titles}}.',
  columnUnknown: 'The file has no column “{{title}}”.',
  rowHasExtraCells:
    'The row has more cells than the header. Put quotes around text with a separator.',
  cellWasANumber:
    'A spreadsheet has rewritten this as the number {{value}}. Format the column as text, and enter it again.',
  cellNotAChoice: '“{{value}}” is not known. Use one of: {{choices}}.',
  unitUnknown: 'There is no unit “{{name}}”. Make it first, or correct the name.',
  unitAmbiguous: 'Several units are called “{{name}}”. Use one of: {{choices}}.',

  vehicleDiffers:
    'It is registered with another type or model ({{model}}). Correct it in the vehicle registry.',
  staffRepeated: 'Row {{row}} has the same e-mail address, with other details.',
  staffAccessDiffers:
    'This person is on the staff with another role or account state. Change that under Staff.',
  zonesNeedUnit: 'Zones belong to a unit. Choose one, or make one first.',
  zoneWouldMove:
    'It would replace a zone of that name {{km}} km away. Check that longitude comes before latitude.',
  zoneFarAway: 'It lies {{km}} km from your fleet.',
  zoneLooksSwapped:
    'It lies {{km}} km from your fleet. Latitude and longitude look swapped: longitude must come first.',

  vehicleHasNoId: 'The vehicle has no id.',
  vehicleHasNoPosition: 'The vehicle has no position.',
  fuelNotAShare: 'In GBFS, current_fuel_percent is a share from 0 to 1, such as 0.57.',
} as const;
