"""A TCP relay that stands between the server and one of its dependencies, and fails on demand."""

import socket
import threading
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer


def shut_down_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


class RelayHandler(BaseRequestHandler):
    def handle(self):
        relay = self.server
        if not relay.is_connected:
            return
        with socket.create_connection(relay.target_address) as target:
            relay.connections += [self.request, target]
            response_thread = threading.Thread(
                target=relay.forward_bytes, args=(target, self.request), daemon=True
            )
            response_thread.start()
            relay.forward_bytes(self.request, target)
            response_thread.join()


class TcpRelay(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, target_address):
        super().__init__(("127.0.0.1", 0), RelayHandler)
        self.target_address = target_address
        self.port = self.server_address[1]
        self.connections = []
        self.is_connected = True
        self.is_forwarding = threading.Event()
        self.is_forwarding.set()
        threading.Thread(target=self.serve_forever, args=(0.02,), daemon=True).start()

    def forward_bytes(self, source, destination):
        with suppress(OSError):
            destination.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            while chunk := source.recv(65536):
                self.is_forwarding.wait()
                destination.sendall(chunk)
        shut_down_socket(destination)

    def cut_connections(self):
        """Close every connection, and each new one, as a stopped server does."""
        self.is_connected = False
        while self.connections:
            shut_down_socket(self.connections.pop())

    def stall_connections(self):
        """Keep accepting connections, and forward nothing."""
        self.is_forwarding.clear()

    def restore_connections(self):
        self.is_connected = True
        self.is_forwarding.set()

    def stop_relay(self):
        self.cut_connections()
        self.is_forwarding.set()
        self.shutdown()
        self.server_close()
