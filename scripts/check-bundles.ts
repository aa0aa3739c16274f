// Exports the iOS and Android bundles, and fails if either contains a module from dev/.
import { execFileSync } from "node:child_process"
import { readdirSync, readFileSync, rmSync, statSync } from "node:fs"
import path from "node:path"

const outputDirectory = path.resolve("apps/mobile/dist")

rmSync(outputDirectory, { recursive: true, force: true })
execFileSync("expo", ["export", "-p", "ios", "-p", "android", "--source-maps", "--no-bytecode"], {
  cwd: "apps/mobile",
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1" },
})

const sourceMapPaths = readdirSync(outputDirectory, { recursive: true, encoding: "utf8" }).filter(
  (filePath) => filePath.endsWith(".map"),
)
if (sourceMapPaths.length !== 2) {
  throw new Error(`Expected 2 source maps, got ${sourceMapPaths.length}`)
}
for (const sourceMapPath of sourceMapPaths) {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(path.join(outputDirectory, sourceMapPath), "utf8"),
  )
  const devSources = sources.filter((source) => source.includes("apps/mobile/dev/"))
  if (devSources.length > 0) throw new Error(`${sourceMapPath} contains ${devSources.join(", ")}`)
  const { size } = statSync(path.join(outputDirectory, sourceMapPath.replace(/\.map$/, "")))
  const megabytes = (size / 1e6).toFixed(1)
  console.log(
    `${path.dirname(sourceMapPath)}: ${megabytes} MB, ${sources.length} modules, none from dev/`,
  )
}
