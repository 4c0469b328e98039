const HOST = '127.0.0.1';
const DEFAULT_PORTS = {preview: 5173, api: 8000, metro: 8081};

/** Reads PREVIEW_PORT, API_PORT and METRO_PORT. */
function getPorts(defaultPorts = DEFAULT_PORTS) {
  return {
    preview: Number(process.env.PREVIEW_PORT ?? defaultPorts.preview),
    api: Number(process.env.API_PORT ?? defaultPorts.api),
    metro: Number(process.env.METRO_PORT ?? defaultPorts.metro),
  };
}

module.exports = {DEFAULT_PORTS, HOST, getPorts};
