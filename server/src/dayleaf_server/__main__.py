from dayleaf_server.cli import cli

cli(prog_name="python -m dayleaf_server")
