"""Replacements for parser functions. Child processes import this module by name."""

import errno
import os


def abort_process(*_arguments):
    os.abort()


def raise_disk_full_error(*_arguments):
    raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))
