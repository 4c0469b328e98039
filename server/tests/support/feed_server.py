"""A real HTTP server on the loopback interface, for feeds."""

import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from tests.support.stories import create_feed


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        status, headers, body, byte_interval = self.server.responses[self.path]
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        chunks = [bytes([byte]) for byte in body] if byte_interval else [body]
        with suppress(ConnectionError):
            for chunk in chunks:
                self.wfile.write(chunk)
                self.server.stopped.wait(byte_interval)

    def log_message(self, *_):
        pass


class FeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedHandler)
        self.responses = {}
        self.stopped = threading.Event()

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[0.01]).start()
        return self

    def __exit__(self, *_):
        self.stopped.set()
        self.shutdown()
        self.server_close()

    def add_feed(self, body=b"", status=200, headers=None, byte_interval=0):
        """Serve a response at a new path, and return a Feed for it."""
        path = f"/{len(self.responses)}.xml"
        self.responses[path] = (status, headers or {}, body, byte_interval)
        return create_feed(f"http://127.0.0.1:{self.server_port}{path}")
