import { hashInputs, isBuildCurrent, recordBuild } from "../build-stamp.ts";
import { failWithErrors } from "../errors.ts";
import { ROOT_DIRECTORY } from "../files.ts";
import { writeOutputFile } from "../output-files.ts";

async function buildDataset(inputHash: string): Promise<void> {
  // Imported on demand, so that a current dataset costs only the hash.
  const { loadContent } = await import("../load-content.ts");
  const { buildOutputs } = await import("../build-outputs.ts");
  const { loadSearchTables } = await import("../../search/tables.ts");

  const { content, definitions, errors } = loadContent(ROOT_DIRECTORY);
  const search = loadSearchTables(ROOT_DIRECTORY, definitions);
  errors.push(...search.errors);
  if (errors.length > 0) {
    failWithErrors(errors);
    return;
  }
  for (const output of await buildOutputs(content, definitions, search.tables)) {
    writeOutputFile(ROOT_DIRECTORY, output);
    console.log(`${output.file}: ${Math.round(output.bytes.length / 1000)} kB`);
  }
  recordBuild(ROOT_DIRECTORY, inputHash);
  console.log(`Built ${definitions.size} items in ${process.uptime().toFixed(1)} s.`);
}

const inputHash = hashInputs(ROOT_DIRECTORY);
if (isBuildCurrent(ROOT_DIRECTORY, inputHash)) console.log("The dataset is up to date.");
else await buildDataset(inputHash);
