"""Runs the server's commands as real processes."""

import os
import re
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def start_module(arguments, **environment):
    return subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


@contextmanager
def start_server(arguments, **environment):
    """Yield the process and its base URL once it listens on a free port."""
    with start_module([*arguments, "--port", "0"], **environment) as process:
        try:
            output = ""
            while not (match := re.search(r"running on (http://\S+)", output)):
                line = process.stdout.readline()
                assert line, f"The server exited:\n{output}"
                output += line
            yield process, match[1]
        finally:
            process.terminate()
