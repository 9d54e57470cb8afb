import os

# Processes already run in parallel, and these libraries' thread pools add more CPU time than they
# save. Each reads its variable once, so this must precede their import.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
os.environ.setdefault("OPENCV_FOR_THREADS_NUM", "1")
