// The byte-order mark makes Excel open and save the file as UTF-8.
export const TEMPLATE = [
  '\uFEFFReference,Customer name,Email,Phone,Address,Latitude,Longitude,Date,Window start,Window end,Service minutes,Load,Barcodes,Needs,Urgent,Notes',
  'EXAMPLE-1,Ada Example,ada@example.com,,"12 Example Street, Exampletown",,,,09:00,12:00,5,1,A1;A2,,no,Ring twice',
  '',
].join('\r\n');
