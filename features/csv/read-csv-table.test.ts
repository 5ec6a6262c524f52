import { readCsvText } from "@/test/import-csv";

import { readCsvTable } from "./read-csv-table";

const HEADER = "Device,Site,Placed,Note";
const ROW = 'Pump,"Back of left arm, low",2027-01-05,Café';

it.each([
  ["a byte order mark", `\uFEFF${HEADER}\n${ROW}`],
  ["CRLF line ends", `${HEADER}\r\n${ROW}\r\n`],
  ["CR line ends", `${HEADER}\r${ROW}\r`],
  ["mixed line ends", `Title\r\n\n${HEADER}\n${ROW}\r\n\r\n`],
  ["padding around quoted cells", `${HEADER}\nPump, "Back of left arm, low" , 2027-01-05, "Café" `],
  ["semicolons", "Device;Site;Placed;Note\nPump;Back of left arm, low;2027-01-05;Café"],
  ["tabs", "Device\tSite\tPlaced\tNote\nPump\tBack of left arm, low\t2027-01-05\tCafé"],
  [
    "reordered columns in upper case",
    'NOTE,PLACED,SITE,DEVICE\nCafé,2027-01-05,"Back of left arm, low",Pump',
  ],
  ["padding", " Device ; Site ; Placed ; Note \n Pump ; Back of left arm, low ; 2027-01-05 ; Café "],
  ["an extra column", `Lot,${HEADER}\n17,${ROW}`],
  ["an extra column without a title", `${HEADER},,\n${ROW},,lot 17`],
  ["a Comment column", `Device,Site,Placed,Comment\n${ROW}`],
  ["trailing separators", `${HEADER},,\n${ROW},,`],
  ["blank rows", `\n${HEADER}\n\n,,,\n${ROW}\n \n`],
  ["a title above the header", `Sites; 2027; mine\n\n${HEADER}\n${ROW}`],
])("reads a file with %s like a clean one", (_description, text) => {
  expect(readCsvText(text)).toMatchObject([
    {
      device: "Pump",
      site: "Back of left arm, low",
      placed: "2027-01-05",
      note: "Café",
      hasSurplusCells: false,
    },
  ]);
});

it("numbers rows as a spreadsheet does", () => {
  const rows = readCsvText(`Title\n${HEADER}\nPump,Thigh,2027-01-01,"two\nlines"\n\n${ROW}`);

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

it.each([
  ["Date,Time", "2027-01-05,21:30", { placed: "2027-01-05 21:30" }],
  ["Placed,Time", "2027-01-05 00:00:00,9 pm", { placed: "2027-01-05 9 pm" }],
  ["Placed,Time", "2027-01-05,morning", { placed: "2027-01-05" }],
  [
    "Placed,Time,Removed,Time",
    "2027-01-05,8:00,2027-01-06,9:00",
    { placed: "2027-01-05 8:00", removed: "2027-01-06 9:00" },
  ],
])("joins the columns %s with the cells %s", (titles, cells, expected) => {
  expect(readCsvText(`Device,Site,${titles}\nPump,Thigh,${cells}`)).toMatchObject([expected]);
});

it("names the columns whose content is not imported", () => {
  const { ignoredTitles } = readCsvTable(new TextEncoder().encode(`${HEADER},Wear hours,Lot\n${ROW},72,17`));

  expect(ignoredTitles).toEqual(["Lot"]);
});

it("accepts 50,000 rows", () => {
  expect(readCsvText(HEADER + "\nPump,Thigh,2027-01-05".repeat(50_000))).toHaveLength(50_000);
});

it.each([
  ["no content", " \n", "This file is empty"],
  ["only a header", HEADER, "no placements"],
  ["a missing column", "Device,Site,When\nPump,Thigh,2027-01-05", "Not found: Placed."],
  ["a repeated column", `${HEADER},Site\n${ROW},Thigh`, "two Site columns"],
  [
    "an unclosed quote",
    `${HEADER}\nPump,Thigh,2027-01-01,"open\nPump,Thigh,2027-01-04,`,
    "Row 2 has a quotation mark",
  ],
  [
    "ditto marks",
    `${HEADER}\nPump,Thigh,2027-01-01,"\nPump,Thigh,2027-01-04,"\n`,
    "Row 2 has a quotation mark",
  ],
  ["50,001 rows", HEADER + "\nPump,Thigh,2027-01-05".repeat(50_001), "more than 50,000 rows"],
])("refuses a file with %s", (_description, text, expectedMessage) => {
  expect(() => readCsvText(text)).toThrow(expectedMessage);
});

it.each(["latin1", "utf16le"])("refuses %s text by naming the encoding", (encoding) => {
  expect(() => readCsvTable(Uint8Array.from(Buffer.from(`${HEADER}\n${ROW}`, encoding)))).toThrow(
    "isn't UTF-8 text",
  );
});
