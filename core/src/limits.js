// Every limit that a user can meet, stated once for the phone, the server and the console.
export const LIMITS = {
  photosPerStop: 5,
  photoLongEdgePx: 1600,
  noteChars: 1000,
  handoverChars: 120,
  voiceSec: 120,
  nameChars: 200,
  addressChars: 500,
  barcodeChars: 500,
  barcodesPerOrder: 500,
  /** An order's needs, or a vehicle's features. */
  features: 20,
  /** The most that a QR code can hold, so that any scan can be reported. */
  scannedChars: 7089,
  proofFileBytes: 25 * 1024 * 1024,
  jsonBodyBytes: 1024 * 1024,
  pointsPerBatch: 5000,
  importBytes: 20 * 1024 * 1024,
  importRows: 50_000,
  importColumns: 200,
  /** Blank ones too. A spreadsheet can save all 1,048,576 of its rows. */
  importLines: 1_100_000,
  unpackedWorkbookBytes: 100 * 1024 * 1024,
  listedOrders: 50_000,
  foundOrders: 500,
  ordersAtOnce: 5000,
  optimizeSec: 30,
  planOrders: 5000,
  planVehicles: 1000,
  openStreams: 20_000,
  passwordMinChars: 8,
};
