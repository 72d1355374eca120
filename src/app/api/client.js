import axios from 'axios'

const REQUEST_TIMEOUT_MS = 15_000

export function getSessionHeaders (token) {
  return token ? { Authorization: `Bearer ${token}` } : {}
}

/** Creates an axios instance for our API that sends `headers` with every request. */
export function createApiClient ({ serverUrl, headers }) {
  return axios.create({
    baseURL: serverUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    withCredentials: false,
    // A captive portal answers 200 with HTML, which must fail instead of becoming data.
    responseType: 'json',
    transitional: { silentJSONParsing: false }
  })
}
