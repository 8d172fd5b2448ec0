import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createListenerSet } from '../../src/services/device/createListenerSet.js';
import { useDistinctScans } from '../../src/services/device/useDistinctScans.js';

/** Returns the `QrScanner` view and the `scanner` controls that feed it. */
export function createFakeScanner() {
  const scanListeners = createListenerSet();
  const errorListeners = createListenerSet();

  function QrScanner({ onScan, onError, style }) {
    const [text, setText] = useState('');
    const handleScan = useDistinctScans(onScan);

    useEffect(() => scanListeners.subscribe(handleScan), [handleScan]);
    useEffect(() => errorListeners.subscribe(onError), [onError]);

    function handleSubmit(event) {
      event.preventDefault();
      handleScan(text);
    }

    return (
      <View testID="qr-scanner" style={[styles.scanner, style]}>
        <div className="fake-viewfinder">
          <form onSubmit={handleSubmit}>
            <input
              aria-label="QR code text"
              placeholder="Paste a code"
              value={text}
              onChange={(event) => setText(event.target.value)}
            />
            <button type="submit">Simulate scan</button>
          </form>
        </div>
      </View>
    );
  }

  function emitToScanner(listeners, value) {
    if (listeners.isEmpty()) throw new Error('No QrScanner is mounted');
    listeners.emit(value);
  }

  const scanner = {
    emitScan: (text) => emitToScanner(scanListeners, text),
    emitError: (message) => emitToScanner(errorListeners, new Error(message)),
  };
  return { QrScanner, scanner };
}

const styles = StyleSheet.create({ scanner: { overflow: 'hidden' } });
