export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

export interface HttpResponseListener {
  /** Called once, before any text. Header names are lowercase. */
  onHeaders(status: number, headers: Record<string, string>): void;
  onText(chunk: string): void;
}

export interface HttpStreamClient {
  /**
   * Resolves at the end of the response, whatever its status. Rejects with an AppError whose code
   * is `cancelled` or `httpRequestFailed`.
   */
  sendRequest(request: HttpRequest, listener: HttpResponseListener): Promise<void>;
}
