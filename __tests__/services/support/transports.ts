/** Of the requests under `pathPrefix`, repeatedly delivers `successCount` and then drops one. */
export function failAfterRequests(device, pathPrefix: string, successCount: number) {
  const { transport } = device;
  let requestCount = 0;
  device.transport = async (request) => {
    if (request.path.startsWith(pathPrefix) && ++requestCount % (successCount + 1) === 0) {
      throw new TypeError("Request lost");
    }
    return transport(request);
  };
}
