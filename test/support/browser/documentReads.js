/** Runs in the page: copies the text of Firestore's streamed responses to `firestoreResponses`. */
function recordFirestoreResponses() {
  const originalFetch = window.fetch;
  window.firestoreResponses = [];

  window.fetch = async (...args) => {
    const response = await originalFetch(...args);
    if (!response.url.includes('/Listen/channel') || !response.body) return response;

    const record = { text: '' };
    const decoder = new TextDecoder();
    const recorder = new TransformStream({
      transform(chunk, controller) {
        record.text += decoder.decode(chunk, { stream: true });
        controller.enqueue(chunk);
      },
    });
    window.firestoreResponses.push(record);
    return new Response(response.body.pipeThrough(recorder), response);
  };
}

/** Takes effect from the page's next load. */
export function recordDocumentReads(page) {
  return page.addInitScript(recordFirestoreResponses);
}

/** Returns how many distinct documents Firestore has sent to the page. */
export async function countDocumentReads(page) {
  const responses = await page.evaluate(() => window.firestoreResponses);
  const names = responses.flatMap(({ text }) => text.match(/"name":\s*"projects\/[^"]+"/g) ?? []);
  return new Set(names).size;
}
